import { useState, type ReactElement } from 'react';
import { IconTile, type IconName } from '../../../../components/atoms';
import { ListRow, OptionSheet, type DescribedOption, type SelectProps } from '../../../../components/molecules';
import type { Tone } from '../../../../theme';

interface SettingRowProps {
  icon: IconName;
  tone?: Tone;
  title: string | ReactElement;
  subtitle?: string;
  onPress: () => void;
}

export function SettingRow({ icon, tone = 'neutral', ...rowProps }: SettingRowProps): ReactElement {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />;
}

type OptionRowProps<TValue> = Pick<SettingRowProps, 'icon' | 'tone'> & { title: string } & SelectProps<
    TValue,
    DescribedOption<TValue>
  >;

export function OptionRow<TValue>({ icon, tone, ...sheetProps }: OptionRowProps<TValue>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(option => option.value === sheetProps.value);
  return (
    <>
      <SettingRow
        icon={icon}
        tone={tone}
        title={sheetProps.title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
