import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { hideToast, showToast } from '../../store/toastStore';
import { AppNotices } from './AppNotices';
import { Notice } from './Notice';

const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
let services;

beforeEach(async () => {
  services = await setUpServices();
  hideToast();
  announceMessage.mockClear();
});

test('an error is announced', () => {
  renderWithServices(<Notice color="error" message="Not saved." />, services);

  expect(announceMessage).toHaveBeenCalledWith('Not saved.');
});

test('a hint is not announced', () => {
  renderWithServices(<Notice message="Step back." />, services);

  expect(announceMessage).not.toHaveBeenCalled();
});

test('a repeated toast is announced each time', () => {
  renderWithServices(<AppNotices />, services);

  act(() => showToast({ message: 'Set removed.' }));
  act(() => showToast({ message: 'Set removed.' }));

  expect(announceMessage.mock.calls).toEqual([['Set removed.'], ['Set removed.']]);
});
