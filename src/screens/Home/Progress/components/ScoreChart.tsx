import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { AppText, Row } from '../../../../components/atoms';
import type { GroupScorePoint } from '../../../../domain/exams/scoreHistory';
import { GROUP_PASS_SCORE, MAX_GROUP_SCORE } from '../../../../domain/exams/scoring';
import { useFormatDate } from '../../../../i18n/useFormatDate';
import { FILLS, FONT_FAMILIES, useTheme } from '../../../../theme';

const MAX_POINT_COUNT = 6;
const CHART_HEIGHT = 170;
const PADDING = { left: 28, top: 10, bottom: 26 };
const GRID_SCORES = [0, 10, 20, 30, 40, 50];

export function ScoreChart({ history }: { history: GroupScorePoint[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const [width, setWidth] = useState(0);
  const points = history.slice(-MAX_POINT_COUNT);
  const labelProps = { fontFamily: FONT_FAMILIES.regular, fontSize: 12, fill: colors.neutral };

  const getX = (pointIndex: number): number =>
    PADDING.left + ((pointIndex + 0.5) * (width - PADDING.left)) / points.length;
  const getY = (score: number): number =>
    PADDING.top + (1 - score / MAX_GROUP_SCORE) * (CHART_HEIGHT - PADDING.top - PADDING.bottom);
  const series = [colors.primary, FILLS.purple].map((color, groupIndex) => ({
    color,
    label: t('exams.group', { number: groupIndex + 1 }),
    markers: points.flatMap(({ groupScores }, pointIndex) => {
      const score = groupScores[groupIndex];
      return score === undefined ? [] : { score, x: getX(pointIndex), y: getY(score) };
    }),
  }));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={series
          .map(({ label, markers }) => `${label}: ${markers.map(({ score }) => score).join(', ')}`)
          .join('; ')}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {GRID_SCORES.map(score => (
            <G key={score}>
              <Text dy={getY(score) + 4} {...labelProps}>
                {String(score)}
              </Text>
              <Line
                x1={PADDING.left}
                x2={width}
                y1={getY(score)}
                y2={getY(score)}
                {...(score === GROUP_PASS_SCORE
                  ? { stroke: FILLS.lime, strokeWidth: 2, strokeDasharray: [5, 5] }
                  : { stroke: colors.border })}
              />
            </G>
          ))}
          {points.map(({ time }, index) => (
            <Text
              key={index}
              transform={`translate(${getX(index)} ${CHART_HEIGHT - 4})`}
              textAnchor="middle"
              {...labelProps}
            >
              {formatDate(time, 'monthAndDay')}
            </Text>
          ))}
          {series.map(({ color, markers }) => (
            <G key={color}>
              <Polyline
                points={markers.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={color}
                strokeWidth={3}
                strokeLinejoin="round"
              />
              {markers.map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={5} fill={color} />
              ))}
            </G>
          ))}
        </Svg>
      </View>
      <Row wraps gap="md">
        {series.map(({ color, label, markers }) => (
          <Row key={color} gap="xs">
            <View style={[styles.legendDot, { backgroundColor: color }]} />
            <AppText variant="caption" weight="bold">{`${label}: ${markers.at(-1)?.score.toFixed(1) ?? '–'}`}</AppText>
          </Row>
        ))}
        <AppText variant="caption" color="lime">
          {t('progress.passLine', { score: GROUP_PASS_SCORE })}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ legendDot: { width: 10, height: 10, borderRadius: 5 } });
