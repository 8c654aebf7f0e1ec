import { fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { momentOf } from '../utils/timeZone';
import { TimePicker } from './TimePicker';

test('the hour that she sees is the hour that is saved, though the system has changed its zone', () => {
  const onPick = jest.fn();
  render(<TimePicker time="09:00" onPick={onPick} onCancel={jest.fn()} />);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  const { date, timeZoneName = 'Asia/Tokyo' } = picker.props;
  const shownAs = time => new Date(momentOf('2025-01-15', time, timeZoneName));
  expect(date).toEqual(shownAs('09:00'));
  fireEvent(picker, 'confirm', shownAs('20:15'));
  expect(onPick).toHaveBeenCalledWith('20:15');
});
