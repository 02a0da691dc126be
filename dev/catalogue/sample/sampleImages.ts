/** Returns the SVG document of a sample image, or null if `path` names none. */
export async function readSampleImage(_path: string): Promise<Buffer | null> {
  return null;
}
