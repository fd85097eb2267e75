import type { ReactElement } from 'react';
import { AppText, Column } from '../atoms';
import type { SelectOption, SelectProps } from './ChipGroup';
import { RadioCard } from './RadioCard';
import { Sheet } from './Sheet';

export type DescribedOption<TValue> = SelectOption<TValue> & { description?: string };

interface OptionSheetProps<TValue> extends SelectProps<TValue, DescribedOption<TValue>> {
  title: string;
  onClose: () => void;
}

export function OptionSheet<TValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<TValue>): ReactElement {
  function selectValue(newValue: TValue): void {
    onClose();
    onChange(newValue);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" gap="sm">
        {options.map(option => (
          <RadioCard key={option.label} isSelected={option.value === value} onPress={() => selectValue(option.value)}>
            <Column isFlexible>
              <AppText variant="label">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText variant="caption" color="neutral">
                  {option.description}
                </AppText>
              )}
            </Column>
          </RadioCard>
        ))}
      </Column>
    </Sheet>
  );
}
