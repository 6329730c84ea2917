import type { Services } from '../../../src/services/services';
import type { StandInDevice } from '../../standIns/standInDevice';

/**
 * A phone writes to SQLite on another thread, so a write never delays a frame.
 * sql.js shares the page's thread, so its writes wait until the frame is painted.
 * In the background they run at once, because the page may be unloading.
 */
export function deferDatabaseWrites(device: StandInDevice): Services {
  function waitForPaint(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = device.subscribe(({ isForeground }) => {
        if (!isForeground) {
          finish();
        }
      });
      function finish(): void {
        unsubscribe();
        resolve();
      }
      requestAnimationFrame(() => setTimeout(finish));
    });
  }

  return {
    ...device.services,
    async openDatabase() {
      const database = await device.services.openDatabase();
      return {
        query: database.query,
        async executeBatch(statements) {
          if (device.getState().isForeground) {
            await waitForPaint();
          }
          return database.executeBatch(statements);
        },
      };
    },
  };
}
