import { X } from '@icons/X';
import { t } from '@lorrybook/domain/language/translate';
import { createContext, type ReactNode, useContext } from 'react';
import { Column, Row } from '../layout';
import { Pill } from '../Pill';
import { Heading } from '../text';

/** What a sheet tells its parts. `depth` counts the sheets around them. */
export const SheetContext = createContext({
  title: '',
  close: (): void => {},
  isDialog: false,
  depth: 0,
});

export function SheetTitle(): ReactNode {
  const { title, close, isDialog } = useContext(SheetContext);
  return (
    <Column
      paddingTop="$near"
      paddingLeft="$margin"
      paddingRight="$tight"
      paddingBottom="$tight"
    >
      {!isDialog && (
        <Column
          alignSelf="center"
          width="$handle"
          height="$bar"
          borderRadius="$pill"
          backgroundColor="$line"
        />
      )}
      <Row gap="$near">
        <Heading flex={1} aria-level={2} paddingVertical="$near">
          {title}
        </Heading>
        <Pill kind="plain" icon={X} label={t('Close')} onPress={close} />
      </Row>
    </Column>
  );
}
