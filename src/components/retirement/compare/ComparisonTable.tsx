import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardHeader } from '@/components/ui/CardHeader';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { FigureText } from '@/components/ui/FigureText';
import { Row } from '@/components/ui/Row';
import { Surface } from '@/components/ui/Surface';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { SERIES_COLORS } from '../chartPresets';

interface ComparisonRow {
  label: string;
  /** One per plan. */
  texts: string[];
}

interface ComparisonTableProps {
  title: string;
  caption?: string;
  names: string[];
  rows: ComparisonRow[];
}

/** Each label is above its row, so that three plans fit side by side on the narrowest phone. */
export function ComparisonTable({
  title,
  caption,
  names,
  rows,
}: ComparisonTableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Surface>
      <CardHeader title={title} caption={caption} />
      <Row aria-hidden align="flex-start">
        {names.map((name, index) => (
          <Column key={index} fills gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[SERIES_COLORS[index]] }]} />
            <AppText variant="captionBold">{name}</AppText>
          </Column>
        ))}
      </Row>
      {rows.map(({ label, texts }) => (
        <Fragment key={label}>
          <Divider />
          <Column
            accessible
            aria-label={[label, ...texts.map((text, index) => `${names[index]} ${text}`)].join(
              ', ',
            )}
          >
            <AppText variant="caption">{label}</AppText>
            <Row align="flex-start">
              {texts.map((text, index) => (
                <Column key={index} fills>
                  {/* A phrase wraps at its spaces, and a single figure shrinks to fit. */}
                  {text.includes(' ') ? (
                    <AppText variant="tableCell">{text}</AppText>
                  ) : (
                    <FigureText>{text}</FigureText>
                  )}
                </Column>
              ))}
            </Row>
          </Column>
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ swatch: { height: 4, borderRadius: RADIUS.full } });
