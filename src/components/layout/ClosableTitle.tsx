import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { useLocale } from '@/lib/hooks/useLocale';

export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    // A late call must not close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}

export function ClosableTitle({ children }: { children: string }): ReactElement {
  const { t } = useLocale();
  const { isCramped } = useLayout();
  const close = useClose();
  return (
    <View style={commonStyles.row}>
      <Text
        role="heading"
        size={isCramped ? 'body' : 'heading'}
        bold
        selectable={false}
        style={commonStyles.fill}
      >
        {children}
      </Text>
      <IconButton icon="close" filled label={t('common.close')} onPress={close} />
    </View>
  );
}
