import { useNavigation } from 'expo-router';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/components/ui/useRoom';
import { useWords } from '@/lib/hooks/useWords';

export function useClose(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // A double tap must not close the screen beneath as well.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}

export const ClosableTitle = memo(function ClosableTitle({
  children,
}: {
  children: string;
}): ReactElement {
  const { t } = useWords();
  const { isCramped } = useRoom();
  const close = useClose();
  return (
    <View style={frames.row}>
      <Text
        role="heading"
        size={isCramped ? 'body' : 'heading'}
        bold
        selectable={false}
        style={frames.fill}
      >
        {children}
      </Text>
      <IconButton icon="close" filled label={t('common.close')} onPress={close} />
    </View>
  );
});
