import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render-component';
import { MessageText } from './MessageText';
import { UserText } from './UserText';

const MIXED_MESSAGE = 'Is it still at Hadar Park?\nסליחה על האנגלית';

describe.each(['en', 'he'])('in the %s layout', (language) => {
  test('gives each line its own direction and font', async () => {
    await renderComponent(<MessageText text={MIXED_MESSAGE} />, { language });

    expect(screen.getByText('Is it still at Hadar Park?')).toHaveStyle({
      writingDirection: 'ltr',
      fontFamily: 'latin-regular',
    });
    expect(screen.getByText('סליחה על האנגלית')).toHaveStyle({ writingDirection: 'rtl', fontFamily: 'hebrew-regular' });
  });

  test('gives a line without letters the direction of its message', async () => {
    await renderComponent(<MessageText text={'המחיר לכל משפחה:\n₪50'} />, { language });

    expect(screen.getByText('₪50')).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('prefixes a direction mark to a Hebrew line that starts with a Latin word', async () => {
    await renderComponent(<MessageText text="PayBox זה בסדר" />, { language });

    expect(screen.getByText('\u200fPayBox זה בסדר')).toBeOnTheScreen();
  });

  test('highlights part of a mixed line', async () => {
    const highlights = [{ startOffset: 11, endOffset: 23 }];

    await renderComponent(<MessageText text={'היי\nלהעביר ₪50 ב-PayBox עד מחר'} highlights={highlights} />, {
      language,
    });

    expect(screen.getByTestId('highlight')).toHaveTextContent('₪50 ב-PayBox');
  });

  test('renders a phone number as a left-to-right sender name', async () => {
    await renderComponent(<UserText text="+972 55-555-0142" />, { language });

    expect(screen.getByText('+972 55-555-0142')).toHaveStyle({ writingDirection: 'ltr' });
  });
});
