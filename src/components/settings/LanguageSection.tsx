import type { ReactElement } from 'react';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TRANSLATIONS } from '@/lib/i18n/translations';
import { LANGUAGES } from '@/lib/language';
import { changeSettings, useSettings } from '@/lib/stores/settings';

/** Each language under its own name, so that it can be found from any other. */
export function LanguageSection({ caption }: { caption: string }): ReactElement {
  const chosen = useSettings((settings) => settings.language);
  return (
    <Section caption={caption} role="radiogroup">
      {LANGUAGES.map((language) => {
        const isChosen = language === chosen;
        const name = TRANSLATIONS[language].languageName;
        return (
          <Touchable
            key={language}
            role="radio"
            label={name}
            aria-checked={isChosen}
            onPress={() => changeSettings({ language })}
            style={commonStyles.listRow}
          >
            <Text bold={isChosen} style={commonStyles.fill}>
              {name}
            </Text>
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isChosen ? 'accent' : 'muted'}
            />
          </Touchable>
        );
      })}
    </Section>
  );
}

/** The same choice on one line. */
export function LanguageSwitch({ caption }: { caption: string }): ReactElement {
  return (
    <Segmented
      role="radio"
      label={caption}
      options={LANGUAGES}
      labelOf={(language) => TRANSLATIONS[language].languageName}
      chosen={useSettings((settings) => settings.language)}
      onChoose={(language) => changeSettings({ language })}
    />
  );
}
