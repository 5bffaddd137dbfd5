import type { Category } from '@/core/api/model';
import type { IconName } from '@/ui/icon';
import type { ColorName } from '@/ui/theme';

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; color: ColorName }> = {
  receipt: { icon: 'receipt', color: 'chart1' },
  travel: { icon: 'flight', color: 'chart2' },
  shopping: { icon: 'shopping', color: 'chart3' },
  work: { icon: 'work', color: 'chart4' },
  link: { icon: 'link', color: 'chart5' },
  other: { icon: 'other', color: 'chart6' },
};
