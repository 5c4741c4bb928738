import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divided } from '@/components/Card';
import { BillLine, Fact, Figure } from '@/components/Figure';
import { Column, Divider, Row } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { Scroller } from '@/components/Scroller';
import { Caption, Heading, Text } from '@/components/Text';
import type { Block, Line, Paper } from '@/domain/papers/paper';

const MOST_BLOCKS_DRAWN_AT_ONCE = 30;

function PaperLine({ line }: { line: Line }): ReactElement {
  switch (line.kind) {
    case 'amount':
      return line.detail === undefined ? (
        <Figure large={line.strong} label={line.label} value={line.value} />
      ) : (
        <BillLine name={line.label} detail={line.detail} amount={line.value} />
      );
    case 'fact':
      return <Fact label={line.label} text={line.text} />;
    case 'figures':
      return (
        <Row wrap>
          {line.figures.map((figure, position) => (
            <Column key={position} style={styles.figure}>
              <Figure large stacked="left" {...figure} />
            </Column>
          ))}
        </Row>
      );
    case 'words':
      return <Text selectable>{line.text}</Text>;
  }
}

function PaperBlock({ block: { heading, lines } }: { block: Block }): ReactElement {
  return (
    <Column gap="tight">
      {heading !== undefined && (
        <Text as="figure" role="heading" aria-level={2}>
          {heading}
        </Text>
      )}
      {lines.map((line, position) => (
        <PaperLine key={position} line={line} />
      ))}
    </Column>
  );
}

function Letterhead({ title, lines }: NonNullable<Paper['head']>): ReactElement {
  return (
    <Column>
      <Heading as="pageTitle" style={styles.centred}>
        {title}
      </Heading>
      {lines.map((line, position) => (
        <Caption key={position} style={styles.centred}>
          {line}
        </Caption>
      ))}
    </Column>
  );
}

interface Props {
  paper: Paper;
  /** Follows the paper, unless that is a long one. */
  choices: ReactElement;
}

/** Only the blocks in sight are drawn. */
function ListedPreview({ paper: { head, blocks, long }, choices }: Props): ReactElement {
  const entries = useMemo(
    () => blocks.map((block, position) => ({ id: String(position), block })),
    [blocks],
  );
  return (
    <RecordList
      entries={entries}
      header={head && <Letterhead {...head} />}
      renderRow={({ block }) => (
        <Column gap="between">
          {!block.continues && <Divider />}
          <PaperBlock block={block} />
        </Column>
      )}
      footer={long ? undefined : <Column gap="between">{choices}</Column>}
      empty={<Caption>There are no open orders.</Caption>}
    />
  );
}

export function PaperPreview({ paper, choices }: Props): ReactElement {
  if (paper.long || paper.blocks.length > MOST_BLOCKS_DRAWN_AT_ONCE) {
    return <ListedPreview paper={paper} choices={choices} />;
  }
  return (
    <Scroller>
      <Card>
        <Divided>
          {paper.head && <Letterhead {...paper.head} />}
          {paper.blocks.map((block, position) => (
            <PaperBlock key={position} block={block} />
          ))}
        </Divided>
      </Card>
      {choices}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  figure: { flexBasis: '30%' },
});
