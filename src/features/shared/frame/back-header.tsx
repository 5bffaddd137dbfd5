import { router, useIsFocused, useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Header } from '@/ui/screen';
import { useKeys } from '@/ui/use-keys';

/** A screen that a link or a notification opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Goes back when a command has ended, unless the user has left the screen in the meantime. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}

interface Props {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function BackHeader(props: Props): ReactElement {
  const { t } = useI18n();
  useKeys(useIsFocused() ? { Escape: goBack } : null);
  return (
    <Header
      {...props}
      leading={<IconButton icon="back" label={t('common.back')} onPress={goBack} />}
    />
  );
}
