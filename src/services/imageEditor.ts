import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import { limitSize, type Rectangle, type Size } from "../utils/crop";

/** PNG keeps transparency, which a JPEG encoder on the phone would turn black. */
export type ImageFormat = "jpeg" | "png";

export interface EditedImage extends Size {
  uri: string;
}

/** Both functions write a temporary file. */
export interface ImageEditor {
  /** Applies the EXIF orientation and scales the image down to fit into `bounds`. */
  scaleImage(uri: string, bounds: Size, format: ImageFormat): Promise<EditedImage>;
  cropImage(
    uri: string,
    area: Rectangle,
    outputSize: Size,
    format: ImageFormat,
  ): Promise<EditedImage>;
}

const JPEG_QUALITY = 0.9;

async function saveImage(
  context: ImageManipulatorContext,
  format: ImageFormat,
): Promise<EditedImage> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    // Bitmaps live outside the JavaScript heap, so the garbage collector frees them too late.
    image.release();
    context.release();
  }
}

export const nativeImageEditor: ImageEditor = {
  async scaleImage(uri, bounds, format) {
    // The picker may report a size of zero, so the size comes from the decoded image.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const size = limitSize(original, bounds);
    original.release();
    return saveImage(context.resize(size), format);
  },
  cropImage(uri, area, outputSize, format) {
    return saveImage(ImageManipulator.manipulate(uri).crop(area).resize(outputSize), format);
  },
};
