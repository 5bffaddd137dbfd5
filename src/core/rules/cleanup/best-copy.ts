import type { Shot } from '@/core/api';
import { fileTypeOf } from './picture-format';

/** One of a group of duplicates. */
export interface Duplicate {
  key: number;
  shot: Shot;
  /** The user has put work of their own into it. */
  caredFor: boolean;
}

const areaOf = ({ shot }: Duplicate): number => shot.width * shot.height;
const isJpeg = ({ shot }: Duplicate): boolean => fileTypeOf(shot.name) === 'jpg';

/** The one with the user's work in it, then the largest, then one that is no JPEG, then the newest. */
export function bestFirst(one: Duplicate, other: Duplicate): number {
  return (
    Number(other.caredFor) - Number(one.caredFor) ||
    areaOf(other) - areaOf(one) ||
    Number(isJpeg(one)) - Number(isJpeg(other)) ||
    other.key - one.key
  );
}
