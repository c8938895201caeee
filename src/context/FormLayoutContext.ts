import { createContext } from 'react';
import type { View } from 'react-native';

interface FormLayout {
  isReviewing: boolean;
  scrollToField?: (field: View) => void;
}

export const FormLayoutContext = createContext<FormLayout>({ isReviewing: false });
