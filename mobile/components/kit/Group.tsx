import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Column, Divider, Row } from './layout';
import { Caption, Heading } from './text';

interface SectionProps {
  title?: string;
  /** At the right of the title, such as a small plain button. */
  action?: ReactNode;
  /** A line of help under the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, action, note, children }: SectionProps): ReactNode {
  return (
    <Column gap="$near">
      {title ? (
        <Row justifyContent="space-between" gap="$near" paddingTop={action ? 0 : '$near'}>
          <Heading aria-level={2}>{title}</Heading>
          {action}
        </Row>
      ) : null}
      {children}
      {note ? <Caption paddingHorizontal="$tight">{note}</Caption> : null}
    </Column>
  );
}

/** Rows on one card, with a rule between its direct children. */
export function Group({ children, ...section }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...section}>
      <Column backgroundColor="$card" borderRadius="$block" overflow="hidden">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider marginLeft="$margin" />}
            {row}
          </Fragment>
        ))}
      </Column>
    </Section>
  );
}
