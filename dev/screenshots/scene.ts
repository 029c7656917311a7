import type { PreviewPage } from './PreviewPage';

/** One state of one screen. Each file in `scenes/` exports a `scenes` array. */
export type Scene = {
  /** `<screen>-<state>`, such as `home-empty`. */
  name: string;
  /** The preview's URL parameters, such as `sample=household&pro`. */
  query: string;
  /** The steps from launch to the state. */
  prepare?: (app: PreviewPage) => Promise<unknown>;
};
