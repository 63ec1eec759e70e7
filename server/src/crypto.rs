//! Field encryption. Each shop has a random key, stored wrapped by the master key.

use chacha20poly1305::aead::{Aead, Payload};
use chacha20poly1305::{KeyInit, XChaCha20Poly1305, XNonce};
use hmac::{Hmac, Mac};
use sha2::Sha256;
use uuid::Uuid;

pub type SecretKey = [u8; 32];

const NONCE_LENGTH: usize = 24;
const HMAC_BLOCK_LENGTH: usize = 64;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum CryptoError {
    #[error("encryption failed")]
    Encryption,
    #[error("decryption failed: the key is wrong or the ciphertext is corrupt")]
    Decryption,
}

/// The keys derived from the master key.
#[derive(Clone)]
pub struct Keyring {
    wrapping_cipher: XChaCha20Poly1305,
    lookup_key: SecretKey,
}

impl Keyring {
    pub fn new(master_key: &SecretKey) -> Self {
        Self {
            wrapping_cipher: XChaCha20Poly1305::new(
                &compute_hmac(master_key, b"key wrapping").into(),
            ),
            lookup_key: compute_hmac(master_key, b"lookup"),
        }
    }

    /// Returns a new key, wrapped for the row of `shop_id` alone.
    pub fn generate_wrapped_key(&self, shop_id: Uuid) -> Result<Vec<u8>, CryptoError> {
        encrypt_bytes(&self.wrapping_cipher, &rand::random::<SecretKey>(), shop_id)
    }

    pub fn unwrap_key(&self, shop_id: Uuid, wrapped_key: &[u8]) -> Result<ShopCipher, CryptoError> {
        let key: SecretKey = decrypt_bytes(&self.wrapping_cipher, wrapped_key, shop_id)?
            .try_into()
            .map_err(|_| CryptoError::Decryption)?;
        Ok(ShopCipher {
            shop_id,
            cipher: XChaCha20Poly1305::new(&compute_hmac(&key, b"encryption").into()),
            lookup_key: compute_hmac(&key, b"lookup"),
        })
    }

    /// A keyed hash that is equal across shops. `domain` separates the uses of one `value`.
    pub fn hash_value(&self, domain: &str, value: &str) -> Vec<u8> {
        compute_hmac(&self.lookup_key, format!("{domain}:{value}").as_bytes()).to_vec()
    }
}

#[derive(Clone)]
pub struct ShopCipher {
    shop_id: Uuid,
    cipher: XChaCha20Poly1305,
    lookup_key: SecretKey,
}

impl ShopCipher {
    pub fn encrypt(&self, plaintext: &[u8]) -> Result<Vec<u8>, CryptoError> {
        encrypt_bytes(&self.cipher, plaintext, self.shop_id)
    }

    pub fn decrypt(&self, ciphertext: &[u8]) -> Result<Vec<u8>, CryptoError> {
        decrypt_bytes(&self.cipher, ciphertext, self.shop_id)
    }

    pub fn encrypt_text(&self, text: &str) -> Result<Vec<u8>, CryptoError> {
        self.encrypt(text.as_bytes())
    }

    pub fn decrypt_text(&self, ciphertext: &[u8]) -> Result<String, CryptoError> {
        String::from_utf8(self.decrypt(ciphertext)?).map_err(|_| CryptoError::Decryption)
    }

    /// A keyed hash for equality lookups within the shop.
    pub fn hash_value(&self, value: &str) -> Vec<u8> {
        compute_hmac(&self.lookup_key, value.as_bytes()).to_vec()
    }
}

fn compute_hmac(key: &SecretKey, message: &[u8]) -> SecretKey {
    // HMAC pads a short key with zeros; doing so here selects the infallible constructor.
    let mut padded_key = [0; HMAC_BLOCK_LENGTH];
    padded_key[..key.len()].copy_from_slice(key);
    Hmac::<Sha256>::new(&padded_key.into())
        .chain_update(message)
        .finalize()
        .into_bytes()
        .into()
}

/// Returns the random nonce followed by the ciphertext and its tag.
fn encrypt_bytes(
    cipher: &XChaCha20Poly1305,
    plaintext: &[u8],
    shop_id: Uuid,
) -> Result<Vec<u8>, CryptoError> {
    let nonce: [u8; NONCE_LENGTH] = rand::random();
    let payload = Payload {
        msg: plaintext,
        aad: shop_id.as_bytes(),
    };
    let ciphertext = cipher
        .encrypt(&XNonce::from(nonce), payload)
        .map_err(|_| CryptoError::Encryption)?;
    Ok([nonce.as_slice(), &ciphertext].concat())
}

fn decrypt_bytes(
    cipher: &XChaCha20Poly1305,
    bytes: &[u8],
    shop_id: Uuid,
) -> Result<Vec<u8>, CryptoError> {
    let (nonce, ciphertext) = bytes
        .split_first_chunk::<NONCE_LENGTH>()
        .ok_or(CryptoError::Decryption)?;
    let payload = Payload {
        msg: ciphertext,
        aad: shop_id.as_bytes(),
    };
    cipher
        .decrypt(&XNonce::from(*nonce), payload)
        .map_err(|_| CryptoError::Decryption)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_cipher(keyring: &Keyring, shop_id: Uuid) -> ShopCipher {
        keyring
            .unwrap_key(shop_id, &keyring.generate_wrapped_key(shop_id).unwrap())
            .unwrap()
    }

    #[test]
    fn encrypts_equal_texts_differently() {
        let cipher = create_cipher(&Keyring::new(&[1; 32]), Uuid::from_u128(1));

        let ciphertexts = [(); 2].map(|()| cipher.encrypt_text("سامي").unwrap());

        assert_ne!(ciphertexts[0], ciphertexts[1]);
        assert_eq!(cipher.decrypt_text(&ciphertexts[0]).unwrap(), "سامي");
    }

    #[test]
    fn refuses_ciphertext_and_key_of_another_shop() {
        let keyring = Keyring::new(&[1; 32]);
        let (shop_id, other_shop_id) = (Uuid::from_u128(1), Uuid::from_u128(2));
        let ciphertext = create_cipher(&keyring, shop_id).encrypt(b"text").unwrap();
        let wrapped_key = keyring.generate_wrapped_key(shop_id).unwrap();

        assert_eq!(
            create_cipher(&keyring, other_shop_id).decrypt(&ciphertext),
            Err(CryptoError::Decryption)
        );
        assert!(keyring.unwrap_key(other_shop_id, &wrapped_key).is_err());
    }
}
