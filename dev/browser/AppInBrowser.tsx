import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { useLanguages } from '../../src/services/words';
import { colors } from '../../src/theme';
import './coveredScreens.css';
import { OneTabOnly } from './OneTabOnly';

// As on a phone, a tab that is out of sight is not laid out or painted.
enableScreens();

const DESKTOP_WIDTH = 900;

/** A desktop window shows the app in the outline of a phone; any other gets all of its room. */
export function AppInBrowser(): ReactElement {
  const { width, height } = useWindowDimensions();
  const desktop = width >= DESKTOP_WIDTH && width > height;
  const locale = useLanguages(({ app }) => app.locale);
  // A browser picks a screen reader's voice, and the shapes of Chinese characters, by this.
  useEffect(() => document.documentElement.setAttribute('lang', locale), [locale]);
  return (
    <View style={styles.desk}>
      <View style={desktop ? styles.phone : StyleSheet.absoluteFill}>
        <OneTabOnly>
          <App />
        </OneTabOnly>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.abyss },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '95%',
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: 36,
    backgroundColor: colors.night,
    boxShadow: `0 0 0 8px #14172b, 0 0 0 9.5px ${colors.rim}, 0 0 120px rgba(60,80,200,0.35)`,
  },
});
