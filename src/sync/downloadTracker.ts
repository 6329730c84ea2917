import type { RuntimeStore } from './runtimeState';

/** Publishes the progress of the files that are new to this phone. */
export class DownloadTracker {
  private readonly pendingFileIds = new Set<string>();
  private completedCount = 0;

  constructor(private readonly runtime: RuntimeStore) {}

  async trackDownload(fileId: string, download: Promise<void>): Promise<void> {
    this.pendingFileIds.add(fileId);
    this.publishProgress();
    await download;
    if (this.pendingFileIds.delete(fileId)) {
      this.completedCount += 1;
      this.publishProgress();
    }
  }

  stop(): void {
    this.pendingFileIds.clear();
    this.publishProgress();
  }

  private publishProgress(): void {
    const { completedCount } = this;
    const totalCount = completedCount + this.pendingFileIds.size;
    if (completedCount < totalCount) {
      this.runtime.setState({
        downloadProgress: { completedCount, totalCount },
      });
    } else {
      this.completedCount = 0;
      this.runtime.setState({ downloadProgress: null });
    }
  }
}
