//! Buffers an export in an encrypted temporary file, so that a slow download holds no database
//! connection and delays no other export.

use std::io;

use actix_web::web::Bytes;
use futures_util::{Stream, StreamExt, TryStreamExt, stream};
use tokio::fs::File;
use tokio::io::AsyncSeekExt;
use tokio_util::codec::{FramedRead, FramedWrite, LengthDelimitedCodec};

use crate::crypto::{CryptoError, ShopCipher};

/// Yields `chunks` unchanged, but reads them without backpressure until `end` completes.
pub fn spool_chunks(
    mut chunks: impl Stream<Item = io::Result<Bytes>> + Unpin,
    end: impl Future,
    cipher: ShopCipher,
) -> impl Stream<Item = io::Result<Bytes>> {
    let spool = async move {
        let mut file = File::from_std(tempfile::tempfile()?);
        (chunks.by_ref().take_until(end))
            .map(|chunk| convert_bytes(cipher.encrypt(&chunk?)))
            .forward(FramedWrite::new(&mut file, LengthDelimitedCodec::new()))
            .await?;
        file.rewind().await?;
        let spooled_chunks = FramedRead::new(file, LengthDelimitedCodec::new())
            .map(move |frame| convert_bytes(cipher.decrypt(&frame?)));
        io::Result::Ok(spooled_chunks.chain(chunks))
    };
    stream::once(spool).try_flatten()
}

fn convert_bytes(result: Result<Vec<u8>, CryptoError>) -> io::Result<Bytes> {
    result.map(Bytes::from).map_err(io::Error::other)
}

#[cfg(test)]
mod tests {
    use tokio::io::AsyncWriteExt;
    use tokio::sync::oneshot;
    use tokio_util::io::ReaderStream;
    use uuid::Uuid;

    use super::*;
    use crate::crypto::Keyring;

    #[actix_web::test]
    async fn lets_writer_finish_before_the_first_chunk_is_taken() {
        let keyring = Keyring::new(&[7; 32]);
        let wrapped_key = keyring.generate_wrapped_key(Uuid::nil()).unwrap();
        let cipher = keyring.unwrap_key(Uuid::nil(), &wrapped_key).unwrap();
        let content: Vec<u8> = (0..=250).cycle().take(10_000).collect();
        let (mut output, input) = tokio::io::duplex(64);
        let (guard, end) = oneshot::channel::<()>();
        let mut chunks = Box::pin(spool_chunks(ReaderStream::new(input), end, cipher));
        let write = async {
            output.write_all(&content).await.unwrap();
            drop((guard, output));
        };

        let (first_chunk, ()) = tokio::join!(chunks.next(), write);

        let chunks: Vec<Bytes> = stream::iter(first_chunk)
            .chain(chunks)
            .try_collect()
            .await
            .unwrap();
        assert_eq!(chunks.concat(), content);
    }
}
