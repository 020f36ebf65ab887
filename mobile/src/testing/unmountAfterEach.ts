import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts. The timer that ends a
// tab transition can fire in that gap, and update the navigator outside act().
afterEach(cleanupAsync);
