import { createContext } from "react";

/** The `variant`, `color`, `weight`, `align` and `scale` of the enclosing RichText. */
export const TextStyleContext = createContext(null);

/** The `selectedRange` and `onSentencePress` of the enclosing RichText. */
export const SentenceContext = createContext(null);
