import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup} from '../../src/components/controls/Chip.jsx';
import {palette} from '../../src/theme.js';

const LABELS = {
  timeout: 'Timeout',
  offline: 'Offline',
  unauthorized: '401',
  conflict: '409',
};

/** Lies below the app, so it covers nothing. */
export function SwitchBar({switches}) {
  const [shown, setShown] = useState({...switches});
  function flip(name) {
    switches[name] = !switches[name];
    setShown({...switches});
  }
  return (
    <ChipGroup role="region" label="Stand-in API switches" style={styles.bar}>
      {Object.entries(LABELS).map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          selected={shown[name]}
          onPress={() => flip(name)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'center', backgroundColor: palette.heading},
});
