import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Card } from '../../atoms';
import type { OralCard } from '../../../domain/speaking/oralTasks';
import { RADII } from '../../../theme';
import { ChartCard, TaskInstructions } from './TaskParts';

export function SceneImage({ scene }: { scene: NonNullable<OralCard['scene']> }): ReactElement {
  return (
    <View accessible role="img" aria-label={scene.description} accessibilityLanguage="es-ES" style={styles.scene}>
      <SvgXml xml={scene.image} width="100%" height="100%" />
    </View>
  );
}

export function OralCardView({ card: { scene, chart, instructions, prompts } }: { card: OralCard }): ReactElement {
  return (
    <>
      {scene && <SceneImage scene={scene} />}
      <Card>
        <TaskInstructions instructions={instructions} points={prompts} />
      </Card>
      {chart && <ChartCard chart={chart} />}
    </>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: 800 / 560, borderRadius: RADII.card, overflow: 'hidden' },
});
