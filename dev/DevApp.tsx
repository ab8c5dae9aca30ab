// The app below a bar that marks it as the development version and loads sample records.
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { App } from '../App';
import { encodeChanges } from '../src/persistence/recordCodec';
import tokens from '../src/primitives/tokens.json';
import { devServices } from './devServices';
import { createSampleRecords } from './sampleRecords';

const styles = StyleSheet.create({
  root: { flex: 1 },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    backgroundColor: tokens.colors.dark.caution,
  },
  text: { fontSize: 12, lineHeight: 24, color: tokens.colors.dark.page },
  link: { fontWeight: '600', textDecorationLine: 'underline' },
});

export function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);

  const loadSampleRecords = async () => {
    const entries = encodeChanges(createSampleRecords(new Date()));
    await devServices.storage.multiSet(entries.map(([key, value]) => [key, String(value)]));
    setLaunchCount(launchCount + 1);
  };

  return (
    <View style={styles.root}>
      <View style={styles.bar}>
        <Text style={styles.text}>Development: sample prices</Text>
        <Pressable role="button" onPress={loadSampleRecords}>
          <Text style={[styles.text, styles.link]}>Load sample records</Text>
        </Pressable>
      </View>
      <App key={launchCount} services={devServices} />
    </View>
  );
}
