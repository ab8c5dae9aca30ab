// Finds a calculator or a screen by name, and opens it by touch or keyboard.
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { CALCULATORS } from '../domain/calculators/calculatorList';
import { filterByWords } from '../domain/collections';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Dialog } from '../primitives/Dialog';
import { EmptyMessage } from '../primitives/EmptyMessage';
import type { IconName } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { SearchInput } from '../primitives/SearchInput';

interface Destination {
  icon: IconName;
  title: string;
  summary: string;
  keywords: string;
  open(navigation: ReturnType<typeof useAppNavigation>): void;
}

const DESTINATIONS: Destination[] = [
  ...CALCULATORS.map(({ id, icon, title, summary, keywords, group }): Destination => ({
    icon,
    title,
    summary,
    keywords: `${keywords} ${group}`,
    open: ({ openCalculator }) => openCalculator(id),
  })),
  {
    icon: 'bookmark',
    title: 'Saved',
    summary: 'Calculations that you kept',
    keywords: '',
    open: ({ openTab }) => openTab('Saved'),
  },
  {
    icon: 'clipboard-list',
    title: 'Trade plans',
    summary: 'Planned, open and closed trades',
    keywords: 'journal',
    open: ({ openTab }) => openTab('Plans'),
  },
  {
    icon: 'chart-line',
    title: 'Review',
    summary: 'Statistics of your closed trades',
    keywords: 'performance discipline',
    open: ({ openReview }) => openReview(),
  },
  {
    icon: 'settings',
    title: 'Settings',
    summary: 'Account, display, prices and backup',
    keywords: 'theme currency key restore export csv',
    open: ({ openTab }) => openTab('Settings'),
  },
];

const ARROW_KEY_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
const ROWS_ABOVE_HIGHLIGHT = 3;

/** Matches in a title come before matches elsewhere. */
function searchDestinations(query: string): Destination[] {
  const titleMatches = filterByWords(DESTINATIONS, query, ({ title }) => title);
  const allMatches = filterByWords(
    DESTINATIONS,
    query,
    ({ title, summary, keywords }) => `${title} ${summary} ${keywords}`,
  );
  return [...new Set([...titleMatches, ...allMatches])];
}

export function SearchDialog({ onClose }: { onClose(): void }) {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  const matches = searchDestinations(query);

  const highlightRow = (index: number) => {
    setHighlightedIndex(index);
    const rowHeight = contentHeight.current / Math.max(1, matches.length);
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, index - ROWS_ABOVE_HIGHLIGHT) * rowHeight,
      animated: false,
    });
  };
  const openDestination = (destination: Destination | undefined) => {
    if (!destination) return;
    onClose();
    destination.open(navigation);
  };

  return (
    <Dialog hasOwnScrolling title="Search" onClose={onClose}>
      <View className="px-4 py-3">
        <SearchInput
          autoFocus
          label="Search calculators"
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            highlightRow(0);
          }}
          onKeyPress={({ nativeEvent }) => {
            const step = ARROW_KEY_STEPS[nativeEvent.key];
            if (step && matches[highlightedIndex + step]) highlightRow(highlightedIndex + step);
          }}
          onSubmitEditing={() => openDestination(matches[highlightedIndex])}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => (contentHeight.current = height)}
      >
        {matches.map((destination, index) => (
          <ListRow
            key={destination.title}
            icon={destination.icon}
            title={destination.title}
            detail={destination.summary}
            isHighlighted={index === highlightedIndex}
            onPress={() => openDestination(destination)}
          />
        ))}
        {matches.length === 0 && (
          <EmptyMessage
            icon="search"
            title="Nothing matches"
            hint="Try a word such as stop, option or profit."
          />
        )}
      </ScrollView>
    </Dialog>
  );
}
