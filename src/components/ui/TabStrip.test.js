import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderComponent } from '../../../test/render-component';
import { TabStrip } from './TabStrip';

const TABS = ['Chats', 'Topics'].map((label) => ({ value: label, label }));

const emitLayout = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });

test.each(['en', 'he'])('in the %s layout, scrolls a pressed tab to the centre of the viewport', async (language) => {
  await renderComponent(<TabStrip tabs={TABS} value="Chats" onChange={jest.fn()} />, { language });
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const tab = screen.getByRole('tab', { name: 'Topics' });
  emitLayout(scrollView, { x: 0, width: 320 });
  emitLayout(tab, { x: 290, width: 80 });

  fireEvent.press(tab);

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ x: 170, animated: true });
});
