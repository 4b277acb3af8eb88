import { render } from '@testing-library/react-native';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { fonts } from '../../../src/theme';
import { setDisplay, USUAL_DISPLAY } from '../layout/display';
import { layoutFaults } from '../layout/faults';
import { layOut } from '../layout/yoga';

const Control = ({ label, ...style }) => <Pressable aria-label={label} style={{ minHeight: 44, ...style }} />;
const faultsOf = (element) => layoutFaults(layOut(render(element).toJSON()));

beforeEach(() => setDisplay(USUAL_DISPLAY));

test('finds a view that grows in a wrapping row, and pushes its neighbor over the next row', () => {
  const rows = (flexGrow) => (
    <ScrollView>
      {[1, 2].map((seat) => (
        <View key={seat} style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }}>
          <View style={{ width: '100%' }}>
            <Control label={`Card ${seat}`} flexGrow={flexGrow} />
          </View>
          <Control label={`Name ${seat}`} width={100} />
        </View>
      ))}
    </ScrollView>
  );
  expect(faultsOf(rows(1))).toContain('Overlap: “Name 1” and “Card 2”');
  expect(faultsOf(rows(0))).toEqual([]);
});

test.each([
  ['Off the side: “Go”', { width: 400 }, true],
  ['Clipped: “Go”', { marginTop: 830 }, false],
])('finds %s, unless it can be scrolled to', (fault, style, horizontal) => {
  const control = <Control label="Go" {...style} />;
  expect(faultsOf(control)).toEqual([fault]);
  expect(faultsOf(<ScrollView horizontal={!horizontal}>{control}</ScrollView>)).toContain(fault);
  expect(faultsOf(<ScrollView horizontal={horizontal}>{control}</ScrollView>)).toEqual([]);
});

test('measures words by their letters and the phone’s text size', () => {
  const label = (words) => <Text style={{ fontFamily: fonts.regular, width: 60, height: 20 }}>{words}</Text>;
  expect(faultsOf(label('ill ill ill'))).toEqual([]);
  expect(faultsOf(label('WWW WWW'))).toEqual(['Squeezed: “WWW WWW”']);
  setDisplay({ ...USUAL_DISPLAY, fontScale: 2 });
  expect(faultsOf(label('ill'))).toEqual(['Squeezed: “ill”']);
});
