import type { Readable } from 'node:stream';
import { DataStore, ERRORS, Upload } from '@tus/server';
import type { ServerContext } from '../../context.js';
import { updateAttachment, withAttachmentLock, type AttachmentRow } from './attachments.repository.js';

const BLOCK_BYTES = 256 * 1024;

/** The chunks are not joined: each copy of the bytes adds to the memory that awaits garbage collection. */
interface Block {
  chunks: Buffer[];
  byteCount: number;
}

async function* readBlocks(stream: AsyncIterable<Buffer>): AsyncGenerator<Block> {
  let block: Block = { chunks: [], byteCount: 0 };
  for await (const chunk of stream) {
    block.chunks.push(chunk);
    block.byteCount += chunk.length;
    if (block.byteCount < BLOCK_BYTES) continue;
    yield block;
    block = { chunks: [], byteCount: 0 };
  }
  if (block.byteCount > 0) yield block;
}

/**
 * The tus store of one attachment. The offset is the size of the stored file. The row lock is held for one block
 * and never while waiting for the network, so a stalled request blocks no other; if it continues after another
 * request has written, its offset no longer matches.
 */
export class UploadStore extends DataStore {
  constructor(
    private readonly context: ServerContext,
    private readonly attachment: AttachmentRow,
  ) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    const { uploadState, sizeBytes, fileKey } = this.attachment;
    const offset = uploadState === 'uploaded' ? sizeBytes : await this.context.fileStorage.getSize(fileKey);
    return new Upload({ id, size: sizeBytes, offset });
  }

  override async write(stream: Readable, _id: string, startOffset: number): Promise<number> {
    let offset = startOffset;
    // Destroying the stream on an error would make tus report an abort in place of that error.
    for await (const block of readBlocks(stream.iterator({ destroyOnReturn: false }))) {
      await this.appendBlock(block, offset);
      offset += block.byteCount;
    }
    return offset;
  }

  private appendBlock(block: Block, offset: number): Promise<void> {
    const { database, fileStorage } = this.context;
    return withAttachmentLock(database, this.attachment, async (transaction, { uploadState, fileKey }) => {
      if (uploadState === 'uploaded' || (await fileStorage.getSize(fileKey)) !== offset)
        throw ERRORS.INVALID_OFFSET;
      if (uploadState === 'failed')
        await updateAttachment(transaction, this.attachment, { uploadState: 'pending', failureCode: null });
      await fileStorage.appendBytes(fileKey, block.chunks);
    });
  }
}
