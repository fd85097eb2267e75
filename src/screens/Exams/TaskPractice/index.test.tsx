import { screen } from '@testing-library/react-native';

import { readDocument } from '../../../../test/content';
import { pressButton, renderRoute, selectOptionAt } from '../../../../test/renderApp';

it('shows a shared transcript only after its last question', async () => {
  const task = (await readDocument('mock_exam', 'a1-exam-1')).listening[3]!;
  await renderRoute('TaskPractice', { examId: 'a1-exam-1', taskId: task.id });
  const visibilities: boolean[] = [];

  for (const item of task.items) {
    await selectOptionAt(item.answerIndex);
    visibilities.push(screen.queryByText(`: ${task.recording!.lines[0]!.text}`, { exact: false }) !== null);
    await pressButton('Continue');
  }

  expect(visibilities).toEqual([false, false, false, false, false, false, true]);
});
