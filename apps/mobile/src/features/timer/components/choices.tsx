import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';

type ChoicesProps<Value> = {
  /** For a screen reader. */
  label: string;
  choices: { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** For more than two rows would hold. */
  scrolls?: boolean;
};

/** Chips of which one is chosen. */
export function Choices<Value>({ label, choices, chosen, onChoose, scrolls = false }: ChoicesProps<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-x-2 ${scrolls ? 'px-4' : 'flex-wrap'}`}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          selected={choice.value === chosen}
          aria-checked={choice.value === chosen}
          onPress={() => onChoose(choice.value)}
        />
      ))}
    </View>
  );
  if (!scrolls)
    return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" className="-mx-4">
      {chips}
    </ScrollView>
  );
}
