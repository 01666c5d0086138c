import { browserLocalPersistence } from 'firebase/auth';

export const backendHost = window.location.hostname;
export const authPersistence = browserLocalPersistence;
export const deviceHealthStore = null;
