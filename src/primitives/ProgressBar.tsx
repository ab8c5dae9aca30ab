// A horizontal bar that is filled from 0 to 1.
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  fraction: number;
}

/** A `fraction` above 1 fills the bar in the loss colour. */
export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className={`h-full rounded-full ${fraction > 1 ? 'bg-loss' : 'bg-focus'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
