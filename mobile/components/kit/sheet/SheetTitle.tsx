import { X } from '@icons/X';
import { createContext, type ReactNode, useContext } from 'react';
import { MARGIN } from '@/theme/metrics';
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
    <Column paddingTop={8} paddingLeft={MARGIN} paddingRight={4} paddingBottom={4}>
      {!isDialog && (
        <Column
          alignSelf="center"
          width={36}
          height={4}
          borderRadius="$pill"
          backgroundColor="$line"
        />
      )}
      <Row gap={8}>
        <Heading flex={1} aria-level={2} paddingVertical={8}>
          {title}
        </Heading>
        <Pill kind="plain" icon={X} label="Close" onPress={close} />
      </Row>
    </Column>
  );
}
