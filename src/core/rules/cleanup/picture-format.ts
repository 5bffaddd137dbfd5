/** How a picture was saved. */
export interface PictureFormat {
  width: number;
  height: number;
  /** As `png` or `jpg`. */
  fileType: string;
}

export function fileTypeOf(name: string): string {
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return extension === 'jpeg' ? 'jpg' : extension;
}

export function isSameFormat(one: PictureFormat, other: PictureFormat): boolean {
  return (
    one.width === other.width && one.height === other.height && one.fileType === other.fileType
  );
}

/** Whether one could be the other resized, which rounds each side to a whole pixel. */
export function isSameShape(one: PictureFormat, other: PictureFormat): boolean {
  const rounding = Math.max(one.width + one.height, other.width + other.height);
  return Math.abs(one.width * other.height - other.width * one.height) <= rounding;
}
