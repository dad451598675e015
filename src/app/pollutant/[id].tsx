import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AirCredit } from '@/components/air/AirCredit';
import { PollutantDetails } from '@/components/air/PollutantDetails';
import { Sheet } from '@/components/layout/Sheet';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { POLLUTANTS } from '@/lib/air/types';
import { useActivePlace } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';

import UnknownLink from '../+not-found';

export default function PollutantSheet(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams();
  const place = useActivePlace();
  const pollutant = POLLUTANTS.find((name) => name === id);
  if (!pollutant) return <UnknownLink />;

  return (
    <Sheet title={t(`pollutants.${pollutant}.title`)}>
      <ScrollView contentContainerStyle={commonStyles.stack}>
        {place && <PollutantDetails place={place} pollutant={pollutant} />}
        <Text style={styles.about}>{t(`pollutants.${pollutant}.about`)}</Text>
        <AirCredit />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: space.xs },
});
