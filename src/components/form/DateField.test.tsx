import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { FakeDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { PHONE_METRICS } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';
import { ServicesContext } from '../../services/ServicesContext';
import { DateField } from './DateField';

function EmptyDateField(props) {
  const form = useForm({ defaultValues: { dueDate: '' } });
  return <DateField form={form} name="dueDate" label="Due date" isClearable {...props} />;
}

function renderEmptyField(props = {}) {
  const services = {
    ...createFakeServices(Platform.OS),
    textScale: { useFontScale: () => 1 },
    DateTimePicker: FakeDateTimePicker,
  };
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <ServicesContext value={services}>
        <EmptyDateField {...props} />
      </ServicesContext>
    </SafeAreaProvider>,
  );
}

test('an empty field takes today on opening only with the inline picker of iOS', async () => {
  renderEmptyField();

  await pressControl('Due date');

  const expectedText = Platform.OS === 'ios' ? 'Jan 10, 2027' : 'Choose a date';
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a field with fallbackDate stays empty on opening', async () => {
  renderEmptyField({ fallbackDate: '2027-04-10' });

  await pressControl('Due date');

  expect(screen.queryByRole('button', { name: 'Clear Due date' })).toBeNull();
});
