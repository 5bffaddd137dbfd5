/** A picture that fills its parent, in a list cell that is used again for other pictures. */
export interface CellPictureProps {
  uri: string;
  /** `cover` keeps the picture's top. */
  fit: 'cover' | 'contain';
  blur: number;
  onError(): void;
}
