import { Emitter } from '../../src/services/Emitter';
import type { WatchDisplay } from '../../src/services/WatchDisplay';

export class FakeWatchDisplay implements WatchDisplay {
  private readonly ambientChanges = new Emitter<boolean>();
  private readonly rotaryScrolls = new Emitter<number>();

  readonly onAmbientChange = this.ambientChanges.subscribe;
  readonly onRotaryScroll = this.rotaryScrolls.subscribe;
  readonly setAmbient = this.ambientChanges.emit;
  readonly rotateCrown = this.rotaryScrolls.emit;
}
