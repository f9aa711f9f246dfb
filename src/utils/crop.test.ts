import { calculateCropRectangle, createCrop, panCrop, zoomCrop } from "./crop";

const LANDSCAPE = { width: 1600, height: 900 };

test("fit centers the whole image in the frame", () => {
  expect(calculateCropRectangle(LANDSCAPE, { ...createCrop("1:1"), mode: "fit" })).toEqual({
    originX: 0,
    originY: -350,
    width: 1600,
    height: 1600,
  });
});

test("panning back from an edge moves the image at once", () => {
  const atEdge = panCrop(LANDSCAPE, createCrop("1:1"), -5, 0);

  expect(calculateCropRectangle(LANDSCAPE, panCrop(LANDSCAPE, atEdge, 0.1, 0)).originX).toBe(90);
});

test.each(["1:1", "4:5", "9:16"] as const)(
  "no sequence of gestures moves a %s crop outside the image",
  (ratio) => {
    let seed = 1;
    const generateRandom = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
    let crop = createCrop(ratio);

    for (let index = 0; index < 500; index += 1) {
      const image = {
        width: Math.ceil(generateRandom() * 2880),
        height: Math.ceil(generateRandom() * 2880),
      };
      crop = zoomCrop(image, crop, 0.5 + generateRandom());
      crop = panCrop(image, crop, generateRandom() * 2 - 1, generateRandom() * 2 - 1);
      const { originX, originY, width, height } = calculateCropRectangle(image, crop);

      const margins = [
        originX,
        originY,
        image.width - originX - width,
        image.height - originY - height,
      ];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }
  },
);
