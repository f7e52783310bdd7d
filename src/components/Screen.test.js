import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrisisContext } from '../context/CrisisContext';
import { Button } from './Button';
import { Screen } from './Screen';

test.each([
  ['without a footer', {}],
  ['with a footer', { footer: <Button label="Continue" /> }],
  ['that holds its own list', { isScrollable: false }],
])('a screen %s opens the crisis sheet in one tap', (_description, props) => {
  const openCrisisSheet = jest.fn();
  render(
    <CrisisContext value={openCrisisSheet}>
      <Screen {...props} />
    </CrisisContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Crisis lines' }));

  expect(openCrisisSheet).toHaveBeenCalledTimes(1);
});
