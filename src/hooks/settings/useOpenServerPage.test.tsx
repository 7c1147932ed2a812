import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setUpServices } from '../../../test/renderWithServices';
import { ServicesContext } from '../../services/ServicesContext';
import { useOpenServerPage } from './useOpenServerPage';

test('opens the page on the server that the API transport uses', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const services = await setUpServices({ apiTransport: { baseUrl: 'https://formcue.example' } });
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = renderHook(useOpenServerPage, { wrapper });

  result.current('privacy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://formcue.example/privacy');
});
