package shop

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/platform/mail"
)

// ShopperMailer emails each status change to the shopper, in the account's language.
type ShopperMailer struct {
	Sender       mail.Sender
	ContactEmail string
}

// NotifyStatusChange implements Notifier.
func (mailer ShopperMailer) NotifyStatusChange(ctx context.Context, change StatusChange) error {
	if change.Shopper == nil {
		return nil
	}
	texts := emailTextsByLanguage[change.Shopper.Language]
	headline := change.FormatHeadline(change.Shopper.Language)
	paragraphs := []string{texts.greeting, headline + "\n" + change.FormatExplanation(change.Shopper.Language)}
	if change.Status == StatusShipped && change.Order.TrackingNumber != "" {
		paragraphs = append(paragraphs, texts.trackingLabel+": "+change.Order.TrackingNumber)
	}
	paragraphs = append(paragraphs, formatOrderSummary(change.Order, change.Shopper.Language), texts.contactLabel+": "+mailer.ContactEmail)
	return mailer.Sender.Send(ctx, mail.Message{To: change.Shopper.Email, Subject: headline, Body: strings.Join(paragraphs, "\n\n") + "\n"})
}

// OperatorMailer emails the changes that no operator made. It omits the recipient's details,
// because account deletion cannot reach a mailbox.
type OperatorMailer struct {
	Sender mail.Sender
	To     string
}

var cancellationNotes = map[CancelReason]string{
	ReasonShopper:        "The shopper cancelled it.",
	ReasonExpired:        "Nobody confirmed it in time.",
	ReasonAccountDeleted: "The shopper deleted their account.",
}

// NotifyStatusChange implements Notifier.
func (mailer OperatorMailer) NotifyStatusChange(ctx context.Context, change StatusChange) error {
	order := change.Order
	var subject, note string
	switch {
	case change.Status == StatusPlaced:
		subject = fmt.Sprintf("New order #%d", order.Number)
		note = fmt.Sprintf("Confirm it in the console within %.0f hours, or it is cancelled.", ConfirmationTimeout.Hours())
	case change.Status == StatusCancelled && order.CancelReason != ReasonOperator:
		subject = fmt.Sprintf("Order #%d was cancelled", order.Number)
		note = cancellationNotes[order.CancelReason] + " Its items are back in stock."
	default:
		return nil
	}
	return mailer.Sender.Send(ctx, mail.Message{To: mailer.To, Subject: subject, Body: note + "\n\n" + formatOrderSummary(order, language.English) + "\n"})
}

// FormatHeadline describes the change to the shopper in one line, such as "Order #1001 is on its way".
func (change StatusChange) FormatHeadline(code language.Code) string {
	return fmt.Sprintf(emailTextsByLanguage[code].headlineByStatus[change.Status], change.Order.Number)
}

// FormatExplanation tells the shopper what the new status means for them.
func (change StatusChange) FormatExplanation(code language.Code) string {
	return emailTextsByLanguage[code].explanationByStatus[change.Status]
}

func formatOrderSummary(order Order, code language.Code) string {
	texts := emailTextsByLanguage[code]
	var lines []string
	for _, item := range order.Items {
		name := cmp.Or(item.Translations[code].Name, item.Name)
		lines = append(lines, fmt.Sprintf("%s: %d × %s %s", name, item.Quantity, item.UnitPrice, order.Currency))
	}
	lines = append(lines,
		fmt.Sprintf("%s: %s %s", texts.deliveryLabel, order.DeliveryFee, order.Currency),
		fmt.Sprintf("%s: %s %s", texts.totalLabel, order.Total, order.Currency))
	return strings.Join(lines, "\n")
}
