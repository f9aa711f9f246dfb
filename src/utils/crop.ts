import type { AspectRatio } from "../api/generated";

export interface Size {
  width: number;
  height: number;
}

/** In pixels of the source image. */
export interface Rectangle extends Size {
  originX: number;
  originY: number;
}

export interface Crop {
  ratio: AspectRatio;
  /** "fit" keeps the whole image and pads it, and ignores the zoom and the center. */
  mode: "fill" | "fit";
  zoom: number;
  /** Fractions of the source image's width and height. */
  centerX: number;
  centerY: number;
}

export type ImageLayout = Record<"left" | "top" | "width" | "height", `${number}%`>;

export const MAX_ZOOM = 4;
export const OUTPUT_SIZES: Record<AspectRatio, Size> = {
  "1:1": { width: 1080, height: 1080 },
  "4:5": { width: 1080, height: 1350 },
  "9:16": { width: 1080, height: 1920 },
};

const clamp = (value: number, minimum: number, maximum: number) =>
  Math.min(Math.max(value, minimum), maximum);

export function createCrop(ratio: AspectRatio): Crop {
  return { ratio, mode: "fill", zoom: 1, centerX: 0.5, centerY: 0.5 };
}

/** The visible area. With "fit" it extends beyond the image. */
export function calculateCropRectangle(image: Size, crop: Crop): Rectangle {
  const output = OUTPUT_SIZES[crop.ratio];
  const scales = [image.width / output.width, image.height / output.height];
  const isFit = crop.mode === "fit";
  const scale = isFit ? Math.max(...scales) : Math.min(...scales) / crop.zoom;
  const width = Math.max(Math.round(output.width * scale), 1);
  const height = Math.max(Math.round(output.height * scale), 1);
  const calculateOrigin = (center: number, length: number, imageLength: number) =>
    isFit
      ? (imageLength - length) / 2
      : clamp(Math.round(center * imageLength - length / 2), 0, imageLength - length);
  return {
    originX: calculateOrigin(crop.centerX, width, image.width),
    originY: calculateOrigin(crop.centerY, height, image.height),
    width,
    height,
  };
}

export function calculateImageLayout(image: Size, crop: Crop): ImageLayout {
  const { originX, originY, width, height } = calculateCropRectangle(image, crop);
  return {
    left: `${(-originX / width) * 100}%`,
    top: `${(-originY / height) * 100}%`,
    width: `${(image.width / width) * 100}%`,
    height: `${(image.height / height) * 100}%`,
  };
}

/** Moves the visible area by fractions of its own size, and stops at the image's edges. */
export function panCrop(image: Size, crop: Crop, deltaX: number, deltaY: number): Crop {
  const { width, height } = calculateCropRectangle(image, crop);
  const moveCenter = (center: number, delta: number, extent: number) =>
    clamp(center + delta * extent, extent / 2, 1 - extent / 2);
  return {
    ...crop,
    centerX: moveCenter(crop.centerX, deltaX, width / image.width),
    centerY: moveCenter(crop.centerY, deltaY, height / image.height),
  };
}

export function zoomCrop(image: Size, crop: Crop, factor: number): Crop {
  return panCrop(image, { ...crop, zoom: clamp(crop.zoom * factor, 1, MAX_ZOOM) }, 0, 0);
}

/** Scales `size` down until it fits into `bounds`. */
export function limitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height, 1);
  return {
    width: Math.max(Math.round(size.width * scale), 1),
    height: Math.max(Math.round(size.height * scale), 1),
  };
}
