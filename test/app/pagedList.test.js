import {FlatList} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {PAGE_SIZE, routes} from '@hallkeep/contract';
import {PagedList} from '../../src/components/pages';
import {createStore} from '../../src/store/createStore';
import {useList} from '../../src/store/queries';
import {refetchTopics} from '../../src/store/queries/serverQueries';
import {createFakeApi} from './support/fakeApi';
import {createFakeDevice} from './support/fakeDevice';
import {settle} from './support/renderApp';

const Stack = createNativeStackNavigator();

async function renderUnitList({pageSize = PAGE_SIZE} = {}) {
  const units = Array.from({length: 500}, (_, index) => ({id: String(index)}));
  const api = createFakeApi();
  api.answer(routes.listUnits, ({query}) => {
    const start = Number(query?.cursor ?? 0);
    return {
      items: units.slice(start, start + pageSize).map(unit => ({...unit})),
      nextCursor: String(start + pageSize),
    };
  });
  const {store} = createStore(api, createFakeDevice().storage);
  const Card = jest.fn(() => null);
  const Screen = jest.fn(function UnitList() {
    return <PagedList listing={useList(routes.listUnits, {})} Card={Card} />;
  });
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Units">{() => <Screen />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await settle();

  async function announceChange() {
    Card.mockClear();
    Screen.mockClear();
    act(() => {
      store.dispatch(refetchTopics(['units']));
    });
    await settle();
    await settle();
  }
  return {api, units, Card, Screen, announceChange};
}

const getList = () => screen.UNSAFE_getByType(FlatList);

async function scrollToEnd() {
  const viewableItems = [{index: getList().props.data.length - 1}];
  fireEvent(getList(), 'viewableItemsChanged', {viewableItems});
  await settle();
}

test('an unchanged reply does not re-render the screen', async () => {
  const {api, Screen, announceChange} = await renderUnitList();
  await announceChange();
  expect(api.callsTo(routes.listUnits)).toHaveLength(2);
  expect(Screen).not.toHaveBeenCalled();
});

test('a change re-renders only its own row', async () => {
  const {units, Card, announceChange} = await renderUnitList();
  units[2].label = 'A-3';
  await announceChange();
  expect(Card.mock.calls.map(([{item}]) => item.label)).toEqual(['A-3']);
});

test('a change refetches only the first page and the pages in view', async () => {
  const {api, announceChange} = await renderUnitList();
  for (let pageIndex = 1; pageIndex <= 5; pageIndex++) {
    await scrollToEnd();
  }
  const initialCount = api.callsTo(routes.listUnits).length;
  await announceChange();
  await settle();
  const requests = api.callsTo(routes.listUnits).slice(initialCount);
  expect(requests.map(({query}) => query?.cursor)).toEqual([
    undefined,
    '200',
    '250',
  ]);
});

test('the next page loads after a short page', async () => {
  await renderUnitList({pageSize: 10});
  await scrollToEnd();
  expect(getList().props.data).toHaveLength(20);
});
