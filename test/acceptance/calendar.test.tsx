import { screen } from '@testing-library/react-native';

import { renderDayPlan } from '../controls/dayPlanControls';
import { pressControl } from '../renderApp';

it('exports exactly the 2 checked stops of 3, at their planned times', async () => {
  const { calendar } = await renderDayPlan({ date: '2027-05-15' });
  await pressControl(/Burg Zwei/, 'checkbox');

  await pressControl('Add selected to calendar (2)');

  expect(await screen.findByText('2 events saved in “Home”.')).toBeOnTheScreen();
  expect(screen.getByLabelText('09:00 to 10:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('12:30 to 14:00')).toBeOnTheScreen();
  expect(calendar.getAllEvents()).toMatchObject([
    {
      title: 'Burg Eins',
      startDate: new Date('2027-05-15T09:00+02:00'),
      endDate: new Date('2027-05-15T10:30+02:00'),
    },
    {
      title: 'Burg Drei',
      startDate: new Date('2027-05-15T12:30+02:00'),
      endDate: new Date('2027-05-15T14:00+02:00'),
    },
  ]);
});
