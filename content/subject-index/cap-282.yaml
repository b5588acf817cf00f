chapter:
  en: Employees' Compensation Ordinance; ECO; EC insurance; workers' compensation; work injury claim
  zh: 僱員補償條例; 工傷賠償; 勞保; 勞工保險; 工傷保險
provisions:
  s2:
    en: meaning of employee; who is covered for work injury; casual or daily-rated worker; illegal worker; apprentice; false self-employment; part-time or temporary staff; no written contract; family member excluded
    zh: 僱員定義; 誰受工傷保障; 散工日薪; 黑工; 學徒; 假自僱; 臨時工有冇得賠; 冇簽合約; 兼職; 同住家人除外
  s3:
    en: meaning of earnings; meaning of employer; meaning of principal contractor; meaning of member of the family; meaning of partial or total incapacity; meaning of medical expenses
    zh: 收入定義; 僱主定義; 總承判商定義; 家庭成員定義; 喪失工作能力定義; 醫療費定義
  s4:
    en: government employee injury; civil servants; public body staff
    zh: 政府僱員工傷; 公務員; 公共機構僱員
  s5:
    en: employer liable for work injury; no-fault compensation; what counts as work accident; drunk or self-inflicted injury; wilful misconduct; worker broke safety rules; company bus; commuting in typhoon T8 or rainstorm; extreme conditions; hurt on site who pays; worker's own fault; injured on way to work
    zh: 僱主工傷賠償責任; 不論過失; 點先算工傷; 醉酒自殘; 故意不當行為; 違反安全規則; 搭公司車受傷; 八號風球黑雨返工放工途中; 極端情況; 開工整親有冇得賠; 工傷認定; 自己唔小心; 上下班途中
  s6:
    en: death compensation; fatal accident payout; 84 60 or 36 months' earnings by age; funeral expenses; minimum amount; worker killed on site; how much family gets; burial costs
    zh: 死亡補償; 工傷死亡賠幾多; 按年齡84、60或36個月收入; 殯殮費; 最低金額; 工亡賠償; 地盤死人家屬賠償; 撫恤金; 喪葬費; 因工身亡
  s6A:
    en: sharing death compensation; eligible family members; unborn child; how family splits payout; dependants' shares; deduct advances
    zh: 死亡補償分配; 合資格家屬; 遺腹子; 賠償金點分; 遺屬; 扣除臨時付款
  s6B:
    en: Commissioner decides fatal claim; family application; employer's consent; assessment certificate
    zh: 處長裁定致命個案; 家屬申請; 僱主同意; 補償評估證明書
  s6C:
    en: interim payment to widow; spouse advance; pending fatal claim; money for spouse while waiting; monthly advance; employer pays
    zh: 配偶臨時付款; 遺孀預支; 等候死亡補償; 未判之前家屬生活費; 按月預付; 配偶申請
  s6D:
    en: when to pay death compensation; 42 to 49 days; late surcharge; object to determination
    zh: 支付死亡補償期限; 42至49天; 遲付附加費; 反對裁定
  s6E:
    en: claim funeral costs; reimburse medical attendance; who paid for burial; recover cremation bill; apply in 30 days; reimbursement
    zh: 申索殯殮費; 發還醫護費; 殮葬費; 殮葬費點攞返; 火葬土葬後30天內; 喪葬費報銷
  s6F:
    en: supply particulars in fatal case; Commissioner's request; false details
    zh: 致命個案提供詳情; 處長要求; 虛假資料
  s6G:
    en: cap on fatal case liability; employer and insurer total; earlier payments
    zh: 致命個案責任上限; 僱主及保險人總額; 已付款項
  s6H:
    en: appeal fatal case determination; 42 days; District Court
    zh: 致命個案上訴; 42天; 區域法院
  s7:
    en: permanent total incapacity; never work again; 96 72 or 48 months' earnings; lump sum; 100 per cent disabled; paralysed payout; amount by age
    zh: 永久完全喪失工作能力; 全殘賠償; 96、72或48個月收入; 一筆過; 終身做唔到嘢; 癱瘓賠幾多; 按年齡計; 最低補償額
  s8:
    en: carer costs; needs constant attention; paralysed worker; nursing allowance; cannot look after himself; home helper; extra award
    zh: 需要別人照顧; 護理費; 癱瘓工人; 生活不能自理; 請人照顧; 陪護費; 額外補償; 法院裁定或協議
  s9:
    en: permanent partial incapacity; percentage loss of earning capacity; lost finger payout; how disability sum is calculated; partial disability formula; multiple injuries; lasting impairment
    zh: 永久部分喪失工作能力; 喪失賺取收入能力百分比; 斷手指賠幾多; 傷殘賠償計法; 判傷幾多%點計錢; 傷殘等級; 後遺症; 多處受傷合計
  s10:
    en: injury sick leave pay; four-fifths of earnings; periodical payments; pay on normal payday; 24 months limit; employer fails to pay; 80 per cent wages; salary while off injured; how long paid; doctor's certificate
    zh: 工傷病假錢; 五分四糧; 按期付款; 正常糧期支付; 24個月; 老闆唔出工傷錢; 暫時喪失工作能力; 工傷放假有冇人工; 八成薪; 停工留薪; 醫生紙; 最長可放幾耐
  s10A:
    en: employer pays medical bills; doctor and physiotherapy costs; Chinese medicine; reimbursement; free treatment; who pays hospital; claim back treatment receipts; treatment outside Hong Kong
    zh: 僱主付醫療費; 睇醫生物理治療; 中醫跌打; 報銷醫藥費; 免費醫治; 工傷睇醫生邊個俾錢; 住院費; 醫療單據; 境外醫治一般不包
  s10AA:
    en: medical costs for accident abroad; treatment in Mainland; overseas injury bills
    zh: 境外意外醫療費; 內地醫治; 海外受傷
  s10AB:
    en: cost of medicines; prescribed drugs; Chinese herbs; tonics excluded
    zh: 藥費; 處方藥物; 中藥; 補品不包
  s10B:
    en: dispute over medical expenses; Commissioner determines amount; certificate
    zh: 醫療費爭議; 處長裁定; 證明書
  s11:
    en: calculate monthly earnings for injury; month before or 12-month average; daily wage worker; just started job; several employers; which salary is used; more favourable figure; irregular working days
    zh: 工傷每月收入計法; 意外前一個月或12個月平均; 日薪散工; 剛入職; 多名僱主; 用邊個月人工計; 工資基數; 取較有利者; 開工日數唔定
  s12:
    en: who receives compensation; dependants; family member dies
    zh: 誰有權領補償; 受養人; 家屬去世
  s13:
    en: compensation paid into court; distribution; advance payment to family
    zh: 補償繳存法院; 分發; 預支家屬
  s14:
    en: worker must report injury to employer; claim deadline 24 months; late claim; notice of accident; how long to claim; two years; did not tell boss
    zh: 工人通知僱主受傷; 工傷申索期限24個月; 逾期追討; 意外通知; 工傷幾耐內要追; 兩年時效; 冇即時話老闆知; 離職前通知
  s15:
    en: employer reports work injury; Form 2; Form 2B for 3 days or less; within 14 days; death within 7 days; penalty for not reporting; deadline to tell Labour Department; minor injury; learned of accident late
    zh: 僱主呈報工傷; 報工傷; 表格2; 表格2B; 14天內; 死亡7天內; 唔報工傷罰款; 幾多日內報勞工處; 輕傷使唔使報; 工傷申報時限; 病假不超過3天
  s16:
    en: employer's medical examination; company doctor; worker refuses check; payments suspended; must worker see our doctor; second opinion; free check within 7 days
    zh: 僱主要求驗傷; 指定醫生; 拒絕身體檢查; 暫停付款; 公司叫我睇指定醫生; 7天內要求; 費用由僱主付
  s16A:
    en: certificate of compensation assessment; Form 5; Labour Department calculates sum; objection; payment deadline and surcharge; disagree with amount; object in 14 days; final injury payout
    zh: 補償評估證明書; 表格5; 勞工處計賠償; 反對; 付款期限及附加費; 唔同意賠償金額; 14天內反對; 幾時收到錢
  s16B:
    en: court cancels compensation certificate; mistake about injury; 6 months
    zh: 法院取消補償證明書; 傷勢誤判; 6個月
  s16CA:
    en: direct settlement of minor injury; sick leave over 3 up to 7 days; agreement with worker; short sick leave; settle privately; pay on next payday
    zh: 輕傷協議補償; 病假超過3天不多於7天; 直接和解; 小傷私了; 幾日病假; 下個糧期支付
  s16CB:
    en: cancel injury settlement; fraud or mistake; underpaid; 6 months
    zh: 取消補償協議; 欺詐錯誤; 賠少咗; 6個月
  s16D:
    en: medical assessment board; assess permanent disability; Ordinary Assessment Board; who decides disability percentage; two doctors and labour officer; sick leave period
    zh: 判傷; 普通評估委員會; 評估永久傷殘; 勞動能力鑑定; 邊個判傷; 傷殘鑑定; 醫生及勞工主任; 核定病假
  s16E:
    en: Special Assessment Board; occupation-specific loss; referral
    zh: 特別評估委員會; 按職業評估; 特別判傷
  s16F:
    en: certificate of assessment; Form 7; assessment result
    zh: 評估證明書; 判傷紙; 表格7
  s16G:
    en: object to injury assessment; 14 days; review disability percentage; percentage too low; ask for reassessment; written objection
    zh: 反對判傷結果; 14天內; 覆判; 判得太低; 重新鑑定; 書面反對
  s16GA:
    en: board reopens assessment; 3 months; misleading information
    zh: 委員會自行覆核判傷; 3個月; 誤導資料
  s16H:
    en: assessment certificate as evidence; court proof
    zh: 判傷證明書作證據; 法庭接納
  s16I:
    en: attend assessment; paid time off; leave for medical board; wages for assessment day; tell employer appointment; pay within 7 days
    zh: 出席判傷; 有薪假; 請假驗傷; 判傷當日有冇人工; 通知僱主; 7天內支付
  s18:
    en: appeal injury assessment; District Court; 6 months; challenge board result in court; appeal deadline; late appeal
    zh: 判傷上訴; 區域法院; 6個月; 不服判傷告上法庭; 上訴期限; 申請延期
  s18A:
    en: disputed injury claim; sue in District Court; employer denies accident; employer refuses to pay; take case to court; liability denied
    zh: 工傷爭議; 入稟區域法院; 僱主唔認工傷; 老闆唔肯賠點算; 工傷打官司; 向法院申請
  s19:
    en: court review of periodical payments; condition changed; convert to lump sum
    zh: 法院覆核按期付款; 傷勢改變; 轉一筆過
  s20:
    en: stopping injury pay; reduce periodical payments; worker returns to work; can employer stop four-fifths pay; cut payments; needs court order
    zh: 停發工傷病假錢; 減少按期付款; 復工; 老闆可唔可以停糧; 扣減工傷錢; 須法院命令
  s21:
    en: District Court powers in injury claims; interest on compensation; no amount limit
    zh: 區域法院工傷管轄權; 補償利息; 不限金額
  s22:
    en: question of law in compensation case; refer to Court of Appeal
    zh: 補償案法律問題; 呈交上訴法庭
  s23:
    en: appeal compensation judgment; Court of Appeal; 30 days
    zh: 補償判決上訴; 上訴法庭; 30天
  s24:
    en: main contractor liable for subcontractor's injured worker; principal contractor pays; indemnity from subcontractor; ask main con name and address; subbie disappears; claim against head contractor; sub-subcontractor labourer; recover from direct employer
    zh: 判頭工人受傷大判要唔要賠; 總承判商責任; 向次承判商追討彌償; 索取大判名稱地址; 分判商走佬; 總包連帶責任; 二判唔賠搵邊個; 三判工人; 分包工人工傷
  s25:
    en: injury caused by third party; claim against both; employer recovers from wrongdoer; hit by another company's vehicle; sue wrongdoer; subrogation
    zh: 第三者引致工傷; 同時索償; 僱主追討; 被其他公司整傷; 第三方侵權; 追償
  s26:
    en: common law damages; sue employer for negligence; compensation deducted; personal injury action; claim on top of compensation; civil suit; breach of statutory duty
    zh: 普通法索償; 告僱主疏忽; 扣除已付補償; 民事索償; 攞咗工傷仲可唔可以告; 人身傷害訴訟; 違反法定責任
  s27:
    en: contributory negligence; reduced indemnity from third party
    zh: 共分疏忽; 第三者彌償按比例減少
  s29:
    en: crew on Hong Kong ship; seafarer injury; vessel workers
    zh: 香港船舶船員; 海員工傷; 船上工作
  s30:
    en: crew on foreign ship; recruited in Hong Kong
    zh: 非香港船舶海員; 在港受聘
  s30B:
    en: injured working outside Hong Kong; Macau or Mainland posting; foreign compensation offset; accident on overseas project; hired in Hong Kong; business trip
    zh: 境外工傷; 派往澳門內地; 扣除外地補償; 出差受傷; 香港簽約; 海外項目
  s31:
    en: waiver of injury compensation; signed disclaimer void; contracting out; worker signed away rights; at own risk; agreement to take less
    zh: 放棄工傷補償協議; 生死狀無效; 免責聲明; 簽紙話唔追究; 後果自負; 協議少賠
  s32:
    en: occupational disease compensation; work-related illness; which employer pays; prescribed period; sick from the job; last employer liable; treated as accident
    zh: 職業病補償; 因工患病; 邊個僱主賠; 訂明期間; 做到病有冇得賠; 最後僱主; 當作工傷
  s33:
    en: pre-employment medical; employer pays; refusal loses disease claim
    zh: 入職前驗身; 僱主付費; 拒驗後果
  s34:
    en: disease presumed work-related; listed trade; burden of proof
    zh: 職業病成因推定; 指明行業; 舉證
  s36:
    en: unlisted disease; illness as accident; pneumoconiosis and deafness excluded
    zh: 非指明職業病; 當作意外; 肺塵埃沉着病失聰除外
  s36A:
    en: meaning of prosthesis; meaning of surgical appliance
    zh: 義製人體器官定義; 外科器具定義
  s36B:
    en: employer pays for artificial limb; prosthesis; surgical appliance; lost leg or hand; who pays for brace; fitting cost
    zh: 僱主支付義肢; 假肢裝配; 外科器具; 斷手斷腳裝義肢; 輔助器具費; 邊個俾錢
  s36C:
    en: prosthesis cost cap; maximum for fitting
    zh: 義肢費用上限; 裝配最高金額
  s36D:
    en: claim for prosthesis cost; Director of Health request
    zh: 申索義肢費; 衞生署署長要求付款
  s36E:
    en: pay prosthesis bill in 1 month; dispute and deposit
    zh: 一個月內付義肢費; 爭議存款
  s36F:
    en: prosthesis dispute; court decides necessity
    zh: 義肢爭議; 法院裁定是否需要
  s36H:
    en: prosthesis claim time limit; 5 years
    zh: 義肢申索期限; 5年
  s36I:
    en: repair and renewal of prosthesis; 10 years
    zh: 義肢維修更換; 10年
  s36J:
    en: cap on prosthesis renewal cost; maximum repair sum
    zh: 義肢維修費上限; 更換最高金額
  s38:
    en: insurance definitions; meaning of construction work; meaning of insurer; available amount of cover
    zh: 保險釋義; 建造工作定義; 保險人定義; 承保款額
  s39:
    en: who must have EC insurance; exempt employment; Government
    zh: 誰須投購勞保; 獲豁免僱傭; 政府
  s40:
    en: compulsory employees' compensation insurance; must I insure workers; main contractor policy covers subcontractors; no insurance penalty; 2 years jail; part-time and casual staff; EC policy; workers' comp cover; uninsured employer fine
    zh: 強制勞工保險; 一定要買勞保; 大判保單包判頭; 冇買勞保罰則; 監禁兩年; 散工兼職; 僱員補償保險; 工傷保險; 判頭使唔使自己買; 邊個買
  s40A:
    en: EC policy required particulars; policy contents
    zh: 勞保保單必須資料; 保單內容
  s41:
    en: display insurance notice; post at site; policy number; bilingual; insurance certificate on notice board; what it must show; fine
    zh: 張貼保險通告; 地盤展示勞保; 保單號碼; 中英文; 勞保紙貼喺邊; 當眼處; 冇貼罰款
  s42:
    en: insurer liable despite policy terms; limit of cover; recover from employer
    zh: 保險人責任; 不論保單條款; 向僱主追回
  s43:
    en: when insurer must pay; notice of proceedings; consent to settlement
    zh: 保險公司何時須賠; 訴訟通知; 同意和解
  s44:
    en: sue insurer directly; employer insolvent or missing; insurer disclaims; boss ran away; company wound up; claim on policy
    zh: 直接向保險公司索償; 僱主破產失蹤; 拒賠; 老闆走佬; 公司執笠; 告保險公司
  s44A:
    en: worker asks to see policy; produce in 10 days; get copy of employer's insurance; written request; inspect documents
    zh: 僱員要求睇保單; 10天內出示; 查老闆有冇買勞保; 書面要求; 保險文件
  s44B:
    en: parent company liable; group insurance policy; subsidiary cannot pay
    zh: 控權公司責任; 集團保單; 附屬公司無力賠償
  s45:
    en: Labour Department insurance inspection; enter premises; check policy
    zh: 勞工處查勞保; 進入處所; 查閱保單
  s45A:
    en: insurance inspection of homes; magistrate's warrant
    zh: 住宅查勞保; 裁判官手令
  s45B:
    en: failing to show insurance records; false information; fine
    zh: 不出示保險紀錄; 虛假資料; 罰款
  s45C:
    en: notice to produce policy; cover note; past 3 years
    zh: 通知交出保單; 暫保單; 過去3年
  s46:
    en: set off debts against compensation; cannot assign or attach
    zh: 補償不得抵債; 不得轉讓扣押
  s47:
    en: deducting insurance premium from wages; worker pays for EC cover; offence; charge staff for insurance; salary deduction; refund and jail
    zh: 扣人工買勞保; 要工人付保費; 違法; 保險費喺糧度扣; 工資扣保費; 退還; 罰款監禁
  s48:
    en: dismissing injured worker; fire during injury sick leave; termination before assessment; Commissioner's consent; can I sack worker on injury leave; lay off; unlawful termination fine
    zh: 工傷期間解僱; 工傷病假炒人; 判傷前終止合約; 處長同意; 工傷未完可唔可以炒; 辭退受傷員工; 開除; 罰款
  sch1:
    en: injury percentage table; loss of limb finger or eye; hearing loss; earning capacity scale; how many per cent for thumb; amputation; stiff joint; preferred hand
    zh: 傷殘百分比表; 斷肢斷指失明; 失聰; 喪失賺取收入能力; 斷拇指幾多%; 截肢; 關節僵硬; 慣用手
  sch2:
    en: compensable occupational diseases list; tenosynovitis; dermatitis; chemical poisoning; prescribed period
    zh: 可獲補償職業病清單; 腱鞘炎; 皮膚炎; 化學中毒; 訂明期間
  sch3:
    en: daily cap on medical expenses; in-patient and out-patient rates; maximum medical claim per day; $300; $370
    zh: 醫療費每日上限; 住院及門診; 醫藥費每日最多幾錢; 300元; 370元
  sch3_s1:
    en: hospital stay daily limit; in-patient expenses
    zh: 住院每日醫療費上限; 留醫
  sch3_s2:
    en: out-patient daily limit; clinic visit expenses
    zh: 門診每日醫療費上限; 睇醫生
  sch3_s3:
    en: in-patient and out-patient same day; combined daily limit
    zh: 同日住院及門診; 合併上限
  sch4:
    en: minimum insurance cover; $100 million or $200 million; over 200 employees; principal contractor policy; how much cover to buy; sum insured; per event limit
    zh: 勞保最低投保額; 一億或兩億; 超過200名僱員; 總承判商保額; 勞保要買幾大; 保險金額; 每宗事故
  sch5:
    en: works covered by main contractor's policy; specified structures
    zh: 總承判商保單適用工程; 指明構築物
  sch6:
    en: current compensation amounts; monthly earnings ceiling; minimum death payout; funeral cap; late surcharge; latest limits; salary cap for calculation; care cost maximum
    zh: 補償金額表; 每月收入上限; 死亡最低補償; 殯殮費上限; 遲付附加費; 最新賠償限額; 計算人工封頂; 照顧費上限; 義肢費上限
  sch7:
    en: family shares of death compensation; spouse children parents percentage; cohabitee
    zh: 死亡補償分配比例; 配偶子女父母; 同居者; 家屬點分
