import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import CodeScreen from '../../screens/auth/CodeScreen';
import EmailEntryScreen from '../../screens/auth/EmailEntryScreen';
import type { AuthParams } from '../types';

const Stack = createNativeStackNavigator<AuthParams>();

export const SignInStack = (): ReactElement => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="SignIn" component={EmailEntryScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Navigator>
);
