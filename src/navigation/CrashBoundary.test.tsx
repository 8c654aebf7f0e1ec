import '../../testing/nativeModules';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { testPhone } from '../../testing/testPhone';
import { setupOf } from '../../testing/traces';
import { AppText } from '../components/AppText';
import { rootReducer } from '../store/slices';
import { observable } from '../utils/observable';
import { CrashBoundary } from './CrashBoundary';

test('a crash is recorded, keeps the reps of a running session, and leaves a way on', async () => {
  jest.spyOn(global.console, 'error').mockImplementation(() => {});
  const phone = testPhone();
  const user = await phone.openConnected();
  user.training.start(setupOf('quick'));
  await phone.clock.advance(30_000);
  const extraArgument = {
    reporter: phone.host.reporter,
    user: observable(user),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults => defaults({ thunk: { extraArgument } }),
  });
  let broken = true;
  function Fragile() {
    if (broken) throw new RangeError('Invalid time value');
    return <AppText>Home</AppText>;
  }

  render(
    <Provider store={store}>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </Provider>,
  );
  await act(() => phone.clock.advance(0));
  expect(phone.failures()).toContain('screen.render RangeError');
  expect(user.records.snapshot.get().sessions).toMatchObject([{ repsDone: 2 }]);

  broken = false;
  fireEvent.press(screen.getByText('Back to Home'));
  expect(screen.getByText('Home')).toBeOnTheScreen();
  expect(user.training.state.get()).toBeNull();
});
