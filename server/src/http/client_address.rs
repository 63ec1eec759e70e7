//! The client's network address, for rate limits.

use std::net::{IpAddr, Ipv6Addr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;

/// Returns the client's IPv4 address, or its IPv6 /64 prefix, which one subscriber controls whole.
///
/// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from the right and only
/// as far as `trusted_proxies` wrote it. The rest is the client's own text.
pub fn get_client_network(request: &HttpRequest, trusted_proxies: &[IpAddr]) -> IpAddr {
    let mut forwarded_addresses: Vec<&[u8]> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .collect();
    let mut address = request
        .peer_addr()
        .map_or(Ipv6Addr::UNSPECIFIED.into(), |peer| {
            peer.ip().to_canonical()
        });
    while trusted_proxies.contains(&address)
        && let Some(forwarded_address) = forwarded_addresses.pop().and_then(parse_address)
    {
        address = forwarded_address;
    }
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
    }
}

fn parse_address(bytes: &[u8]) -> Option<IpAddr> {
    let address: IpAddr = str::from_utf8(bytes).ok()?.trim().parse().ok()?;
    Some(address.to_canonical())
}
