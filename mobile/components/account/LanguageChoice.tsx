import { LANGUAGE_NAMES, t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { optionsOf, Segmented } from '@/components/kit';
import { chooseLanguage, useLanguage } from '@/theme/language';

export function LanguageChoice(): ReactNode {
  return (
    <Segmented
      label={t('Language')}
      options={optionsOf(LANGUAGE_NAMES)}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
