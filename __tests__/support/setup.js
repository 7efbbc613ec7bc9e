import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

configure({ asyncUtilTimeout: 15 * 1000 });
