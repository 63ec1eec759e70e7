//! The position of a device in its account's stream of changes. Devices treat it as opaque.

use std::fmt;

use uuid::Uuid;

use crate::error::ApiError;

#[derive(Clone, Copy)]
pub struct Cursor {
    pub epoch: Uuid,
    pub scope_version: i64,
    pub version: i64,
}

impl Cursor {
    pub fn parse_optional(text: Option<&str>) -> Result<Option<Self>, ApiError> {
        let create_error =
            || ApiError::InvalidRequest("cursor must be one that GET /sync returned".into());
        text.filter(|text| !text.is_empty())
            .map(|text| Self::parse(text).ok_or_else(create_error))
            .transpose()
    }

    fn parse(text: &str) -> Option<Self> {
        let (epoch, versions) = text.split_once('.')?;
        let (scope_version, version) = versions.split_once('.')?;
        Some(Self {
            epoch: epoch.parse().ok()?,
            scope_version: scope_version.parse().ok()?,
            version: version.parse().ok()?,
        })
    }

    /// A version above the shop's reveals a restore even before the operator has marked it.
    pub fn check_epoch(self, shop_epoch: Uuid, shop_version: i64) -> Result<(), ApiError> {
        if self.epoch != shop_epoch || self.version > shop_version {
            return Err(ApiError::ServerRestored);
        }
        Ok(())
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{}.{}.{}",
            self.epoch.simple(),
            self.scope_version,
            self.version
        )
    }
}
