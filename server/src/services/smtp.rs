//! Sends sign-in codes by SMTP. A phone's code goes to the address of an e-mail-to-SMS gateway.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use reqwest::Url;
use uuid::Uuid;
use wafi_protocol::values::Language;

use super::CodeSender;
use crate::accounts::Destination;

const PHONE_PLACEHOLDER: &str = "{digits}";

pub struct SmtpCodeSender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    sms_address_template: String,
    timeout: Duration,
}

impl SmtpCodeSender {
    pub fn new(
        url: &str,
        sender: &str,
        sms_address_template: &str,
        timeout: Duration,
    ) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url)
            .context("WAFI_SMTP_URL must be an smtp:// or smtps:// URL")?
            .build();
        ensure!(
            !is_password_exposed(&url.parse()?),
            "WAFI_SMTP_URL has a password, so it must use smtps:// or ?tls=required"
        );
        ensure!(
            sms_address_template.contains(PHONE_PLACEHOLDER)
                && build_sms_address(sms_address_template, "+1")
                    .parse::<Address>()
                    .is_ok(),
            "WAFI_SMS_ADDRESS_TEMPLATE must be an e-mail address that contains {PHONE_PLACEHOLDER}"
        );
        Ok(Self {
            transport,
            sender: sender
                .parse()
                .context("WAFI_MAIL_FROM must be an e-mail address")?,
            sms_address_template: sms_address_template.into(),
            timeout,
        })
    }

    fn build_message(
        &self,
        destination: &Destination,
        code: &str,
        language: Language,
    ) -> anyhow::Result<Message> {
        let recipient = match destination {
            Destination::Email(address) => address.clone(),
            Destination::Phone(phone) => build_sms_address(&self.sms_address_template, phone),
        };
        // Each body fits one SMS, which holds 70 characters in Arabic.
        let (subject, body) = match language {
            Language::Ar => (
                "رمز الدخول إلى وافي",
                format!("رمز دخولك إلى وافي {code}. صالح 10 دقائق. لا تشاركه مع أحد."),
            ),
            Language::En => (
                "Your Wafi code",
                format!("Your Wafi code is {code}. It works for 10 minutes. Do not share it."),
            ),
        };
        Ok(Message::builder()
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?)
    }
}

#[async_trait]
impl CodeSender for SmtpCodeSender {
    async fn send_code(
        &self,
        destination: &Destination,
        code: &str,
        language: Language,
    ) -> anyhow::Result<()> {
        let message = self.build_message(destination, code, language)?;
        tokio::time::timeout(self.timeout, self.transport.send(message))
            .await
            .context("SMTP server timed out")?
            // The text of a reply usually quotes the recipient, so only its code is kept.
            .map_err(|error| match error.status() {
                Some(status) => anyhow!("SMTP server replied {status}"),
                None => anyhow!("SMTP delivery failed: {error}"),
            })?;
        Ok(())
    }
}

fn build_sms_address(template: &str, phone: &str) -> String {
    template.replace(PHONE_PLACEHOLDER, phone.trim_start_matches('+'))
}

fn is_password_exposed(url: &Url) -> bool {
    let has_tls = url.scheme() == "smtps"
        || url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
    let is_loopback = matches!(url.host_str(), Some("localhost" | "127.0.0.1" | "[::1]"));
    url.password().is_some() && !has_tls && !is_loopback
}
