import type { User } from '../services/api/types';
import { createRequiredContext } from '../utils/createRequiredContext';

/** The signed-in user. The navigator provides it to every screen after Sign-in. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');
