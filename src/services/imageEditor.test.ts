import { ImageManipulator } from "expo-image-manipulator";
import { nativeImageEditor } from "./imageEditor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const AREA = { originX: 10, originY: 0, width: 800, height: 800 };
const SQUARE = { width: 1080, height: 1080 };

function mockImage(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

test.each([
  [4000, 3000, { width: 1080, height: 810 }],
  [400, 300, { width: 400, height: 300 }],
])("an image of %d by %d is only ever scaled down", async (width, height, expectedSize) => {
  const { context } = mockImage(width, height);

  await nativeImageEditor.scaleImage("content://media/7", SQUARE, "jpeg");

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("a cropped PNG stays a PNG", async () => {
  const { image, context } = mockImage(1000, 800);

  await nativeImageEditor.cropImage("file:///logo.png", AREA, SQUARE, "png");

  expect(context.crop).toHaveBeenCalledWith(AREA);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "png" }));
});

test("the bitmap is released when saving fails", async () => {
  const { image } = mockImage(1000, 800);
  image.saveAsync.mockRejectedValue(new Error("No space left"));

  await expect(
    nativeImageEditor.cropImage("file:///1.jpg", AREA, SQUARE, "jpeg"),
  ).rejects.toThrow();

  expect(image.release).toHaveBeenCalled();
});
